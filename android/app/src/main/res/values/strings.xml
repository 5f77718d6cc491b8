<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Epigraph</string>
    <string name="share_action_label">Add to Epigraph</string>
    <string name="share_failed">Epigraph couldn’t receive that. Please try again.</string>
    <string name="widget_name">Daily quote</string>
    <string name="widget_description">A quote from your library, every day.</string>
    <string name="widget_add_quote">Add your first quote</string>
    <string name="widget_open_app">Open Epigraph</string>
    <string name="widget_preview_text">We suffer more often in imagination than in reality.</string>
    <string name="widget_preview_author">Seneca</string>
</resources>
