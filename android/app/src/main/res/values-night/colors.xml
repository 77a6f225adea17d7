<resources>
  <color name="control_accent">#FFB27D</color>
</resources>
