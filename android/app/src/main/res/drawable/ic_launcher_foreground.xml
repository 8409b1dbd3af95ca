<?xml version="1.0" encoding="utf-8"?>
<!-- The shapes of assets/icon.svg, with the margin that an adaptive icon's mask removes. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group android:translateX="16" android:translateY="16">
        <path android:fillColor="#62CDE8" android:pathData="M32,11C39,20 47,28 47,37A15,15 0 0 1 17,37C17,28 25,20 32,11Z" />
        <path android:fillColor="#066B86" android:pathData="M17,37Q24.5,31 32,37T47,37A15,15 0 0 1 17,37Z" />
    </group>
</vector>
