<?xml version="1.0" encoding="utf-8"?>
<!-- The gradients are aligned to the central 72 dp, which is the area that launchers display. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:pathData="M0,0 H108 V108 H0 Z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:endColor="#0076DE"
                android:endX="83"
                android:endY="25"
                android:startColor="#7A3FD8"
                android:startX="25"
                android:startY="83"
                android:type="linear" />
        </aapt:attr>
    </path>
    <path android:pathData="M0,0 H108 V108 H0 Z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:centerX="18"
                android:centerY="18"
                android:endColor="#00FABEFF"
                android:gradientRadius="54"
                android:startColor="#73FABEFF"
                android:type="radial" />
        </aapt:attr>
    </path>
</vector>
