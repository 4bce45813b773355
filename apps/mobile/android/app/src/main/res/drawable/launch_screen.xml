<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
  <item android:drawable="@color/iconBackground"/>
  <item android:drawable="@mipmap/ic_launcher_foreground" android:gravity="center" android:width="220dp" android:height="220dp"/>
</layer-list>
