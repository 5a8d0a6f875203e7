<?xml version="1.0" encoding="utf-8"?>
<!-- Nothing goes to the cloud. With no device-transfer section, a direct transfer takes it all. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
    </cloud-backup>
</data-extraction-rules>
