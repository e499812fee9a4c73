<resources>
    <string name="app_name">Wayvolt</string>
</resources>
