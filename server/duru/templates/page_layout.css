@font-face {
  font-family: Pretendard;
  font-display: swap;
  src: url(/fonts/pretendard-regular.woff2);
}
@font-face {
  font-family: Pretendard;
  font-weight: 600 700;
  font-display: swap;
  src: url(/fonts/pretendard-semibold.woff2);
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 640px;
  margin: 0 auto;
  padding-bottom: 32px;
  background: #ededed;
  color: #1f1f1f;
  font: 15px / 1.45 Pretendard, system-ui, sans-serif;
  word-break: keep-all;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 24px;
  line-height: 32px;
  letter-spacing: -0.4px;
}
h2 {
  font-size: 20px;
  letter-spacing: -0.3px;
}
h3 {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid #e6e6e6;
  color: #0066dd;
  font-size: 14px;
}
nav {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 4px 4px 4px 16px;
}
nav a {
  padding: 12px;
  color: #0066dd;
  font-weight: 600;
  text-decoration: none;
}
ol {
  padding: 0;
  list-style: none;
}
li {
  display: flex;
  gap: 12px;
  margin-top: 10px;
}
.wordmark {
  font: bold 28px / 32px Pretendard, sans-serif;
  letter-spacing: -1.2px;
}
.wordmark span {
  color: #0066dd;
}
.cover {
  display: flex;
  gap: 2px;
  height: 288px;
}
.cover img {
  flex: 1;
  min-width: 0;
  object-fit: cover;
}
.card {
  margin: 0 16px;
  padding: 16px;
  border-radius: 16px;
  background: #ffffff;
}
.summary {
  position: relative;
  margin-top: -82px;
  box-shadow: 0 2px 8px rgb(0 0 0 / 12%);
}
.button {
  display: block;
  margin-top: 16px;
  padding: 15px 20px;
  border-radius: 12px;
  background: #1f1f1f;
  color: #ffffff;
  font-size: 16px;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}
.map {
  display: block;
  width: calc(100% - 32px);
  height: auto;
  margin: 12px 16px 0;
  border-radius: 16px;
}
.muted {
  color: #666666;
  font-size: 14px;
  font-weight: 400;
}
.leg {
  margin-left: 60px;
  padding: 14px 16px;
  border-left: 3px solid #b8d3f7;
  font-size: 14px;
  font-weight: 600;
}
.stop {
  display: flex;
  align-items: center;
  gap: 12px;
}
.stop img {
  border-radius: 8px;
  object-fit: cover;
}
.marker {
  flex: none;
  width: 42px;
  color: #666666;
  font-size: 13px;
  font-weight: 600;
  line-height: 22px;
  text-align: center;
}
.note {
  white-space: pre-line;
}
.spaced {
  margin-top: 12px;
}
.centered {
  padding: 32px 24px;
  text-align: center;
}
.document h2 {
  margin-top: 20px;
  font-size: 16px;
}
.links {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  margin-top: 12px;
}
.links a {
  padding: 12px 10px;
  color: #555555;
  font-size: 14px;
}
