<resources>
    <string name="app_name">Chalkline</string>
    <string name="live_class_channel">Live class in progress</string>
    <string name="live_class_title">You’re in a live class</string>
    <string name="live_class_text">Tap to go back to it.</string>
</resources>
