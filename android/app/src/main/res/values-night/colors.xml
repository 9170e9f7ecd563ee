<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#4DACFF</color>
    <color name="splash_background">#12112A</color>
    <color name="window_background">#12112A</color>
</resources>
