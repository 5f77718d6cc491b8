<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#12131C</color>
    <color name="surface">#1A1C27</color>
    <color name="text">#ECEEF5</color>
    <color name="primary">#A5A9FF</color>
    <color name="primary_tint">#282B4D</color>
</resources>
