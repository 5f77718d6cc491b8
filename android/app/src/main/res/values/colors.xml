<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#F7F8FB</color>
    <color name="surface">#FFFFFF</color>
    <color name="text">#232A3B</color>
    <color name="primary">#5457E5</color>
    <color name="primary_tint">#EEF0FF</color>
    <color name="indigo_start">#3B3FA8</color>
    <color name="indigo_end">#7C4DE8</color>
    <color name="indigo_end_transparent">#007C4DE8</color>
</resources>
