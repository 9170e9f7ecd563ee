<?xml version="1.0" encoding="utf-8"?>
<!-- The system uses only the alpha channel. The capsule is enlarged for legibility at 24 dp. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group
        android:scaleX="0.175"
        android:scaleY="0.175"
        android:translateX="1.5"
        android:translateY="1.5">
        <path
            android:pathData="M5.5,60 A54.5,54.5 0 0 1 60,5.5"
            android:strokeAlpha="0.35"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="11" />
        <path
            android:pathData="M60,5.5 A54.5,54.5 0 1 1 5.5,60"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="11" />
        <group
            android:pivotX="60"
            android:pivotY="60"
            android:rotation="-45"
            android:scaleX="1.12"
            android:scaleY="1.12">
            <path
                android:fillColor="#FFFFFF"
                android:fillType="evenOdd"
                android:pathData="M42,44 H78 A16,16 0 0 1 78,76 H42 A16,16 0 0 1 42,44 Z M60,50.5 V69.5 H78 A9.5,9.5 0 0 0 78,50.5 Z" />
        </group>
    </group>
</vector>
