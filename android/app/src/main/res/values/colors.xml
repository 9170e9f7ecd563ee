<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#1068B5</color>
    <color name="splash_background">#3D5BDB</color>
    <color name="window_background">#F7F6FB</color>
</resources>
