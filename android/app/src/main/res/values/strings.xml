<resources>
    <string name="app_name">Handspan</string>
    <string name="widget_name">Today</string>
    <string name="widget_description">Your next three appointments today.</string>
    <!-- The outline in src/components/Logo.tsx, on a 48 by 48 grid. -->
    <string name="hand_path" translatable="false">M18 27V13.5a2.25 2.25 0 0 1 4.5 0V23 11.25a2.25 2.25 0 0 1 4.5 0V23v-9.75a2.25 2.25 0 0 1 4.5 0V24v-6.75a2.25 2.25 0 0 1 4.5 0V29c0 6-4 10-10 10-4.5 0-7-2-9-5l-5.3-8.2a2.3 2.3 0 0 1 3.6-2.8Z</string>
</resources>
