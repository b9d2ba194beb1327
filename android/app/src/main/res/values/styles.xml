<resources>
    <style name="BaseAppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@drawable/launch_background</item>
        <item name="android:statusBarColor">@color/header</item>
        <item name="colorAccent">@color/primary</item>
        <item name="colorPrimary">@color/brand</item>
    </style>

    <style name="AppTheme" parent="BaseAppTheme" />
</resources>
