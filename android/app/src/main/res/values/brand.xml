<resources>
    <color name="brand">#4F46E5</color>
    <string name="mark_path" translatable="false">M52.25,29.75a1.75,1.75 0,0 1,3.5 0V35H60a3,3 0,0 1,3 3V53a3,3 0,0 1,-3 3H55.75V78.25a1.75,1.75 0,0 1,-3.5 0V56H48a3,3 0,0 1,-3 -3V38a3,3 0,0 1,3 -3H52.25Z</string>
</resources>
