<resources>
    <color name="header_background">#07414D</color>
    <color name="primary_action">#08697A</color>
    <color name="accent">#CDF55A</color>
</resources>
