<resources>
    <string name="app_name">Longwick</string>
</resources>
