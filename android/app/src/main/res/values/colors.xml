<resources>
    <color name="brand_green">#0D7A50</color>
    <color name="page_background">#ECECEC</color>
</resources>
