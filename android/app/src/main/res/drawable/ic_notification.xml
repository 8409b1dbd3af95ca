<?xml version="1.0" encoding="utf-8"?>
<!-- The system uses only the alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group android:translateX="-8" android:translateY="-8">
        <path android:fillColor="#80FFFFFF" android:pathData="M32,11C39,20 47,28 47,37A15,15 0 0 1 17,37C17,28 25,20 32,11Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M17,37Q24.5,31 32,37T47,37A15,15 0 0 1 17,37Z" />
    </group>
</vector>
