* {
  box-sizing: border-box;
  margin: 0;
}
body {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 24px;
  padding: 20px;
  background: #242a47;
  color: #272727;
  font:
    14px/1.35 -apple-system,
    Roboto,
    sans-serif;
}
main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 24px;
}
iframe,
aside {
  height: clamp(640px, 100vh - 40px, 844px);
}
iframe {
  width: 390px;
  border: 0;
  border-radius: 24px;
  background: #f2f5fc;
}
aside {
  display: flex;
  flex-direction: column;
  gap: 10px;
  width: 360px;
}
h1 {
  color: #fff;
  font-size: 20px;
}
h1 small {
  color: #ffbc1b;
  font-size: 12px;
  text-transform: uppercase;
}
h2 {
  color: #384684;
  font-size: 12px;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}
section {
  display: flex;
  flex-direction: column;
  gap: 6px;
  padding: 12px 14px;
  border-radius: 14px;
  background: #fff;
}
.grows {
  flex: 1;
  min-height: 110px;
  overflow-y: auto;
}
p,
li span {
  color: #535353;
  font-size: 12px;
}
ul {
  padding: 0;
  list-style: none;
}
li {
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 5px 0;
}
li + li {
  border-top: 1px solid #e6e6e6;
}
li > :first-child {
  display: grid;
  flex: 1;
  overflow-wrap: anywhere;
}
#outbox:empty::before {
  content: "Mail and text messages appear here.";
  color: #535353;
  font-size: 12px;
}
summary {
  cursor: pointer;
}
details span {
  white-space: pre-line;
}
code {
  padding: 2px 8px;
  border-radius: 8px;
  background: #fff2c5;
  font-size: 16px;
  font-weight: bold;
  user-select: all;
}
.controls {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}
#clock {
  width: 100%;
}
button,
select,
#clock {
  padding: 6px 10px;
  border: 1px solid #aac3e6;
  border-radius: 10px;
  background: #fff;
  color: #384684;
  font: inherit;
}
button {
  font-weight: bold;
  cursor: pointer;
}
button:hover {
  background: #e2eaf7;
}

#logins a {
  color: inherit;
}
