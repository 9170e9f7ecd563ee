<resources>
    <string name="app_name">Doseday</string>
    <string name="widget_label">Today’s doses</string>
    <string name="widget_description">See what’s next and check off a dose.</string>
</resources>
