<resources>
  <string name="app_name">Eightbook</string>
  <string name="health_rationale_title">Your health data in Eightbook</string>
  <string name="health_rationale_message">Eightbook reads your heart rate and active calories for the time you spend practising, and shows them in your practice summaries and Insights.\n\nThey stay on your phone. Eightbook has no account and no server, shares them with no one, and writes nothing to Health Connect.\n\nYou can turn this off at any time in Eightbook’s Settings or in Health Connect.</string>
</resources>
