<resources>
    <string name="app_name">Doseday</string>
</resources>
