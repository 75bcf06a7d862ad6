<?xml version="1.0" encoding="utf-8"?>
<!-- The status bar draws only the outline of an icon, so this one fills its box and has one colour. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <path
        android:pathData="M4,42h11l8,-15l6,9l9,-23l9,35l4,-6h3"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="4.5" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M53.5,42a4.5,4.5 0 1,0 9,0a4.5,4.5 0 1,0 -9,0z" />
</vector>
