<resources>
    <color name="brand">#0000FF</color>
    <color name="page">#FFFFFF</color>
    <color name="action">#0000FF</color>
</resources>
