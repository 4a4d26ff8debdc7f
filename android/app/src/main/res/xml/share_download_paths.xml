<?xml version="1.0" encoding="utf-8"?>
<!-- Replaces react-native-share's file of this name, which omits the document directory. -->
<paths>
    <files-path name="recordings" path="." />
    <cache-path name="exports" path="." />
</paths>
