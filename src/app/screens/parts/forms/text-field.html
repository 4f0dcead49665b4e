<div class="field-label" aria-hidden="true">{{ label() }}</div>
<ion-textarea
  class="box"
  autocapitalize="sentences"
  dir="auto"
  [attr.aria-label]="label()"
  [attr.aria-describedby]="id"
  [autoGrow]="true"
  [spellcheck]="true"
  [required]="required()"
  [rows]="1"
  [formControl]="control()"
  [appFieldFault]="fault()"
/>
<div class="field-notes" [id]="id">
  <span class="secondary" aria-hidden="true">{{ count() }}</span>
  <p class="fault" role="alert">{{ fault() }}</p>
  <p class="secondary">Do not enter patient names</p>
</div>
