<!doctype html>
<title>Lake Lucerne preview</title>
<iframe src="./app.html" width="390" height="844"></iframe>
