<resources>
    <string name="app_name">Staffetta</string>
</resources>
