<resources>
    <color name="page">#0B1020</color>
    <color name="action">#9C9CFF</color>
</resources>
