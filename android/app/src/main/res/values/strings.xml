<resources>
    <string name="app_name">Clearwell</string>
</resources>
