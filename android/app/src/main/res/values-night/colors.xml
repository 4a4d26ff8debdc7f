<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="primary">#A9B8FF</color>
</resources>
