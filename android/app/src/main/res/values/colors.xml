<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#F2F7F8</color>
    <color name="primary">#066B86</color>
    <color name="icon_background">#FFFFFF</color>
</resources>
