<resources>
  <color name="splashscreen_background">#FFFFFF</color>
  <color name="iconBackground">#007A64</color>
  <color name="colorPrimary">#023c69</color>
</resources>