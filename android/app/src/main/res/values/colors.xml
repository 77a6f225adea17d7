<resources>
  <color name="brand_background">#17141C</color>
  <color name="control_accent">#5328C4</color>
</resources>
