<resources>

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- Seen between the splash and the first screen: no white flash at night. -->
        <item name="android:windowBackground">@color/brand</item>
        <!-- Colours the text cursor and the system's date and time dialogs. -->
        <item name="colorAccent">@color/accent</item>
    </style>

    <style name="SplashTheme" parent="Theme.SplashScreen">
        <item name="postSplashScreenTheme">@style/AppTheme</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/ic_mark</item>
        <item name="windowSplashScreenBackground">@color/brand</item>
    </style>

</resources>
