<resources>
    <string name="app_name">Bellslip</string>
</resources>
