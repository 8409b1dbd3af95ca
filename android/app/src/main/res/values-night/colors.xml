<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#07171E</color>
    <color name="primary">#62CDE8</color>
</resources>
