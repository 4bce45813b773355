<resources>
  <string name="app_name">Tradehall</string>
</resources>