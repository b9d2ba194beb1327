<resources>
    <color name="header">#0B4650</color>
    <color name="primary">#66D9E8</color>
</resources>
