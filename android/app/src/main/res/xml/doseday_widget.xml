<?xml version="1.0" encoding="utf-8"?>
<!-- The app's own alarms redraw the widget, so it has no update period. -->
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
    android:description="@string/widget_description"
    android:initialLayout="@layout/rn_widget"
    android:minWidth="250dp"
    android:minHeight="130dp"
    android:minResizeWidth="130dp"
    android:minResizeHeight="130dp"
    android:previewImage="@drawable/widget_preview"
    android:resizeMode="horizontal|vertical"
    android:targetCellWidth="4"
    android:targetCellHeight="2"
    android:updatePeriodMillis="0"
    android:widgetCategory="home_screen" />
