<resources>
    <string name="app_name">Pakka</string>
</resources>
