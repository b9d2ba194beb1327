<!-- The values in src/theme/colors.ts. -->
<resources>
    <color name="brand">#007B8E</color>
    <color name="header">#007B8E</color>
    <color name="primary">#007B8E</color>
</resources>
