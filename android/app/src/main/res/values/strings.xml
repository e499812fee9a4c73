<resources>
    <string name="app_name">Wayvolt</string>
    <string name="recording_channel">Trip recording</string>
    <string name="recording_title">Recording your trip</string>
    <string name="recording_title_active">Recording · %1$s</string>
    <string name="recording_title_paused">Paused · %1$s</string>
    <string name="alert_channel">Charging alerts</string>
</resources>
