<resources>
    <string name="app_name" translatable="false">Perron</string>
    <string name="channel_incoming_calls">Incoming calls</string>
    <string name="channel_ongoing_calls">Ongoing calls</string>
    <string name="channel_missed_calls">Missed calls</string>
    <string name="channel_arrivals">Arrivals</string>
    <string name="channel_anomalies">Unusual activity</string>
    <string name="channel_alerts_during_calls">Alerts during a call</string>
    <string name="channel_connection">Background connection</string>
    <string name="connection_title">Waiting for visitors</string>
    <string name="connection_text">Perron stays on so this phone can ring.</string>
</resources>
