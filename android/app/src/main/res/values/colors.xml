<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- Dark in every theme, so that a launch at night does not dazzle. -->
    <color name="launch_background">#08131C</color>
</resources>
