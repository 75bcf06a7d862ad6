<?xml version="1.0" encoding="utf-8"?>
<!-- The mark, scaled to stay inside every launcher mask and the circle of the splash. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="0.84" android:scaleY="0.84" android:translateX="27" android:translateY="27">
        <path
            android:pathData="M4,42h11l8,-15l6,9l9,-23l9,35l4,-6h3"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4.5" />
        <path
            android:fillColor="#FFC24B"
            android:pathData="M53.5,42a4.5,4.5 0 1,0 9,0a4.5,4.5 0 1,0 -9,0z" />
    </group>
</vector>
