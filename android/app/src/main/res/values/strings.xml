<resources>
    <string name="app_name">Yardtill</string>
</resources>
