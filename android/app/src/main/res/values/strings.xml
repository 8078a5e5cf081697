<resources>
    <string name="app_name">LakeLucerne</string>
</resources>
