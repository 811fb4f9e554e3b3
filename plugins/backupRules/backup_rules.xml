<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. AsyncStorage is a database; SecureStore is in sharedpref. -->
<full-backup-content>
  <include domain="database" path="." />
</full-backup-content>
