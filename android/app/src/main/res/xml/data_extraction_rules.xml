<!-- From Android 12, allowBackup="false" stops cloud backups but not a move to a new phone. -->
<data-extraction-rules>
    <device-transfer>
        <!-- The user's records move. Cached prices and the session token stay behind. -->
        <include domain="database" path="." />
    </device-transfer>
</data-extraction-rules>
