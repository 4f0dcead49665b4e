<?xml version='1.0' encoding='utf-8'?>
<resources>
    <string name="app_name">Clinical Feedback</string>
    <string name="title_activity_main">Clinical Feedback</string>
    <string name="package_name">org.clinicalfeedback.app</string>
    <string name="custom_url_scheme">org.clinicalfeedback.app</string>
</resources>
