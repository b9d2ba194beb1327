<!-- Android 12 and later draw this in a 288 dp square, so the logo stays 96 dp. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/logo"
    android:inset="33.33%" />
