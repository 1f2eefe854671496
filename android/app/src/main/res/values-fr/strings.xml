<resources>
    <string name="channel_incoming_calls">Appels entrants</string>
    <string name="channel_ongoing_calls">Appels en cours</string>
    <string name="channel_missed_calls">Appels manqués</string>
    <string name="channel_arrivals">Arrivées</string>
    <string name="channel_anomalies">Activité inhabituelle</string>
    <string name="channel_alerts_during_calls">Alertes pendant un appel</string>
    <string name="channel_connection">Connexion en arrière-plan</string>
    <string name="connection_title">En attente de visiteurs</string>
    <string name="connection_text">Perron reste actif pour que ce téléphone puisse sonner.</string>
</resources>
