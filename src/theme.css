@import '@ionic/angular/css/core.css';
@import '@ionic/angular/css/normalize.css';
@import '@ionic/angular/css/structure.css';
@import '@ionic/angular/css/typography.css';
@import './theme/colours.css';
@import './theme/ionic.css';
@import './theme/parts.css';
