<resources>
  <color name="iconBackground">#007A64</color>
  <color name="colorPrimary">#007A64</color>
</resources>
