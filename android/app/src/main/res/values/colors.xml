<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="launch_background">#0E1116</color>
    <color name="primary">#3446B8</color>
</resources>
